// A value once it has stopped changing, so that typing makes one request and not one a letter.
import {useEffect, useState} from 'react';

export const useSettledValue = (value, quietMs = 300) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
};
