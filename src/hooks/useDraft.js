// What is typed into a form outlives the app's closing. See DraftFormPage.
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {v4 as newId} from 'uuid';
import {isReceiptDraftKey, selectDrafts} from '~redux/drafts';
import {createDraftKeeper, isWithheld} from '~sync/draftKeeper';
import {askChoice} from '~utils/notices';
import {useAccount} from './useAccount';
import {useDevice} from './useDevice';
import {useRecord, useView} from './useRecords';
import {useSteady} from './useSteady';

let formsOpen = 0;

const useCountedAsOpen = () =>
  useEffect(() => {
    formsOpen += 1;
    return () => {
      formsOpen -= 1;
    };
  }, []);

const useIsWithheld = draft => {
  const {member} = useAccount();
  return useView(({tables}) => !!draft && isWithheld(draft, member, tables));
};

// `key` tells this form from any other, and `noun` is what it makes, a record of `kind`. Pass
// `alongside` to the save, so that a kill cannot leave the draft of something that was saved.
// Add the record as `recordId`. If another tab has done so from the same draft, it is `saved`.
export const useDraft = (key, kind, noun) => {
  const device = useDevice();
  const {can} = useAccount();
  const {name, params} = useRoute();
  const [keeper] = useState(() => createDraftKeeper(device));
  const [found] = useState(() => selectDrafts(device.store.getState())[key]);
  const [{recordId, asOffice}] = useState(() => ({
    recordId: found?.recordId ?? newId(),
    asOffice: !!found?.asOffice || can('runJobs'),
  }));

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
      typed && {
        ...typed,
        noun,
        screen: {name, params},
        at: device.now(),
        recordId,
        asOffice,
      },
    ),
  );

  const drop = useSteady(() => keeper.drop(key));

  return {
    key,
    found,
    recordId,
    saved: useRecord(kind, recordId),
    keep,
    flush: keeper.flush,
    drop,
    alongside: [keeper.dropping(key)],
  };
};

// For a draft whose form cannot open.
export const useKeptDraft = key => {
  const device = useDevice();
  const draft = useSelector(state => selectDrafts(state)[key]);
  useCountedAsOpen();
  return {
    draft: useIsWithheld(draft) ? undefined : draft,
    drop: () => createDraftKeeper(device).drop(key),
  };
};

// Takes from the disk, one at a time, the drafts that a change of role has put out of bounds.
export const useDroppingWithheldDrafts = () => {
  const device = useDevice();
  const {member} = useAccount();
  const drafts = useSelector(selectDrafts);
  const key = useView(({tables}) =>
    Object.keys(drafts).find(each => isWithheld(drafts[each], member, tables)),
  );
  useEffect(() => {
    if (key) {
      createDraftKeeper(device).drop(key);
    }
  }, [device, key]);
};

// Gives a function that offers the latest draft, unless the app started on such a form.
// A receipt is offered with its photo, by useReceipts.
export const useDraftOffer = () => {
  const device = useDevice();
  const navigation = useNavigation();
  return async () => {
    const state = device.store.getState();
    const {tables} = device.view.get();
    const member = tables.members.get(state.account.memberId);
    const [[key, draft] = []] = Object.entries(selectDrafts(state))
      .filter(([each]) => !isReceiptDraftKey(each))
      .filter(([, each]) => !isWithheld(each, member, tables))
      .sort(([, left], [, right]) => right.at.localeCompare(left.at));
    const choice =
      draft &&
      !formsOpen &&
      (await askChoice({
        title: `Finish your ${draft.noun}?`,
        message: 'It has not been saved yet. What you typed is kept.',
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
