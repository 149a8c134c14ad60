// For long lists that never change and mostly grow at the end, as a queue does at each save.

const grownFrom = new WeakMap();

// Like `concat`, and `startsWith` then need not compare the two.
export const appended = (list, items) => {
  const longer = list.concat(items);
  // Otherwise each list would keep all those before it in memory.
  grownFrom.delete(list);
  grownFrom.set(longer, list);
  return longer;
};

export const startsWith = (list, first) => {
  if (list === first || grownFrom.get(list) === first) {
    return true;
  }
  for (let at = first.length - 1; at >= 0; at -= 1) {
    if (list[at] !== first[at]) {
      return false;
    }
  }
  return true;
};

// Remembers `work(items)` for each list of objects. If the list only adds to the
// last one, it is `work(added, earlier)`, with the result for that one.
export const resuming = work => {
  const results = new WeakMap();
  const lastByFirstItem = new WeakMap();
  return list => {
    if (!results.has(list)) {
      const last = lastByFirstItem.get(list[0]);
      results.set(
        list,
        last && startsWith(list, last)
          ? work(list.slice(last.length), results.get(last))
          : work(list),
      );
      if (list.length) {
        lastByFirstItem.set(list[0], list);
      }
    }
    return results.get(list);
  };
};

// Gives `placesOf(list, name)`: where the items are that have it among their `namesOf(item)`.
export const placesBy = namesOf => {
  // A longer list goes on with the same index, so each reads only as far as its own end.
  const indexOf = resuming((items, index = {size: 0, places: new Map()}) => {
    for (const item of items) {
      for (const name of new Set(namesOf(item))) {
        const places = index.places.get(name) ?? [];
        places.push(index.size);
        index.places.set(name, places);
      }
      index.size += 1;
    }
    return index;
  });
  return (list, name) =>
    (indexOf(list).places.get(name) ?? []).filter(at => at < list.length);
};
