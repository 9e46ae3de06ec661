import {useRef} from 'react';
import {space} from '../../constants/theme';

/** Scrolls a ScrollView to one of its children by id, even one that has not been laid out yet. */
export default function useScrollToCard() {
  const scrollRef = useRef(null);
  const cards = useRef(new Map());
  const wanted = useRef(null);

  function scrollToWanted() {
    const scroll = scrollRef.current;
    cards.current.get(wanted.current)?.measureLayout(scroll.getInnerViewRef(), (x, y) => {
      wanted.current = null;
      scroll.scrollTo({y: y - space.xs});
    });
  }

  return {
    scrollRef,
    toTop: () => scrollRef.current.scrollTo({y: 0}),
    toCard({id}) {
      wanted.current = id;
      scrollToWanted();
    },
    cardProps: id => ({
      onLayout: scrollToWanted,
      ref: card => {
        cards.current.set(id, card);
      },
    }),
  };
}
