import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `scrollToTop` when `news` changes. A covered screen cannot scroll, so it waits until it is in front again. */
export function useTopOnNews(news, scrollToTop) {
  const isFocused = useIsFocused();
  const shown = useRef(news);
  const scroll = useEffectEvent(scrollToTop);
  useEffect(() => {
    if (!isFocused || shown.current === news) return;
    shown.current = news;
    scroll();
  }, [isFocused, news]);
}
