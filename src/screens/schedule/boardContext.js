// What every view of the schedule shares: `zone`, `today`, `jobs`, `customers`, `people`,
// `hours`, `worksOn(day)`, `absencesOn(day)`, `awayOn(day)`, `labelOf`, `editable`, and
// the actions `open(visit)`, `showMenu({id})`, `book(target)`,
// `showDay(day)` and `showPerson(id)`.
import {createContext, useContext} from 'react';

export const BoardContext = createContext(null);

export const useBoard = () => useContext(BoardContext);
