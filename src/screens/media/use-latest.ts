import { type RefObject, useEffect, useRef } from 'react';

/** Holds the last rendered `value`, for a callback that outlives the render that created it. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const reference = useRef(value);
  useEffect(() => {
    reference.current = value;
  });
  return reference;
}
