// What is typed into a form outlives the app's closing. See DraftFormPage.
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {isReceiptDraftKey, selectDrafts} from '~redux/drafts';
import {createDraftKeeper} from '~sync/draftKeeper';
import {askChoice} from '~utils/notices';
import {useDevice} from './useDevice';
import {useSteady} from './useSteady';

let formsOpen = 0;

const useCountedAsOpen = () =>
  useEffect(() => {
    formsOpen += 1;
    return () => {
      formsOpen -= 1;
    };
  }, []);

// `key` tells this form from any other, and `noun` is what it makes. Pass `alongside`
// to the save, so that a kill cannot leave the draft of something that was saved.
export const useDraft = (key, noun) => {
  const device = useDevice();
  const {name, params} = useRoute();
  const [keeper] = useState(() => createDraftKeeper(device));
  const [found] = useState(() => selectDrafts(device.store.getState())[key]);

  useCountedAsOpen();

  const lastKey = useRef(key);
  useEffect(() => {
    if (lastKey.current !== key) {
      keeper.drop(lastKey.current);
      lastKey.current = key;
    }
  }, [keeper, key]);

  // Timers stop in the background, where the app is most likely to be killed.
  useEffect(() => {
    const watching = AppState.addEventListener('change', keeper.flush);
    return () => {
      watching?.remove();
      keeper.flush();
    };
  }, [keeper]);

  const keep = useSteady(typed =>
    keeper.keep(
      key,
      typed && {...typed, noun, screen: {name, params}, at: device.now()},
    ),
  );

  const drop = useSteady(() => keeper.drop(key));

  return {
    key,
    found,
    keep,
    flush: keeper.flush,
    drop,
    alongside: [keeper.dropping(key)],
  };
};

// For a draft whose form cannot open.
export const useKeptDraft = key => {
  const device = useDevice();
  useCountedAsOpen();
  return {
    draft: useSelector(state => selectDrafts(state)[key]),
    drop: () => createDraftKeeper(device).drop(key),
  };
};

// Gives a function that offers the latest draft, unless the app started on such a form.
// A receipt is offered with its photo, by useReceipts.
export const useDraftOffer = () => {
  const device = useDevice();
  const navigation = useNavigation();
  return async () => {
    const [[key, draft] = []] = Object.entries(
      selectDrafts(device.store.getState()),
    )
      .filter(([each]) => !isReceiptDraftKey(each))
      .sort(([, left], [, right]) => right.at.localeCompare(left.at));
    const choice =
      draft &&
      !formsOpen &&
      (await askChoice({
        title: `Finish your ${draft.noun}?`,
        message: 'Its form closed before it was saved. What you typed is kept.',
        choices: [
          {label: 'Finish it', value: 'finish'},
          {label: 'Discard', value: 'discard', variant: 'dangerOutline'},
        ],
        cancel: 'Later',
      }));
    if (choice === 'finish') {
      navigation.navigate(draft.screen.name, draft.screen.params);
    } else if (choice === 'discard') {
      await createDraftKeeper(device).drop(key);
    }
  };
};
