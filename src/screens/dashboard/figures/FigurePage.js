// The rows behind one figure, under the total that they sum to.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {BlankState, Chips, Page} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useTables} from '~hooks/useRecords';
import {RemindButton} from '~screens/chasing/RemindButton';
import {FigureList} from './FigureList';
import {abilityToSee, FIGURE_LISTS} from './lists';
import {periodText} from './periodText';
import {useFigureContext} from './useFigures';

// An empty part has no chip.
const chipsBeside = (list, tables, context) =>
  Object.entries(FIGURE_LISTS)
    .filter(([, {family}]) => family === list.family)
    .flatMap(([value, other], index) => {
      const {length} = other.select(tables, context).rows;
      return length || !index || other === list
        ? {value, label: `${other.chip} (${length})`}
        : [];
    });

const FigureRows = ({name, list}) => {
  const navigation = useNavigation();
  const tables = useTables();
  const basics = useFigureContext();
  const context = useMemo(() => ({...basics, tables}), [basics, tables]);
  const {rows, total} = list.select(tables, basics);

  return (
    <Page
      title={list.title}
      subtitle={
        list.periodOf ? periodText(list.periodOf(basics.today)) : list.about
      }
      scroll={false}>
      <FigureList
        {...{rows, total, context}}
        noun={list.noun}
        look={list.look}
        header={
          <>
            {!!list.family && (
              <Chips
                wrap
                label="Show"
                value={name}
                onChange={value => navigation.setParams({name: value})}
                options={chipsBeside(list, tables, basics)}
              />
            )}
            {list.family === 'unpaid' && <RemindButton />}
          </>
        }
      />
    </Page>
  );
};

export const FigurePage = ({route, navigation}) => {
  const {can} = useAccount();
  const {name} = route.params;
  const list = Object.hasOwn(FIGURE_LISTS, name) && FIGURE_LISTS[name];
  return list && can(abilityToSee(name)) ? (
    <FigureRows name={name} list={list} />
  ) : (
    <Page title="No access">
      <BlankState
        icon={Lock}
        title={list ? 'Not available for your role' : 'This link leads nowhere'}
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </Page>
  );
};
