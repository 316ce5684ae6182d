import { useState } from 'react';

/** Holds the visibility of a sheet or dialog. */
export function useDisclosure() {
  const [isVisible, setIsVisible] = useState(false);
  return { isVisible, open: () => setIsVisible(true), close: () => setIsVisible(false) };
}
