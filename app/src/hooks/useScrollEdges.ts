import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { colours, spacing } from '#app/theme/index.ts';

/** So little is only the content's own padding. */
const SLACK = spacing.sm;

/** Props for a scroll view or list, which rule a line along each edge that cuts its content off. */
export function useScrollEdges(colour: string = colours.divider) {
  const place = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [cutsTop, setCutsTop] = useState(false);
  const [cutsBottom, setCutsBottom] = useState(false);

  function update(change: Partial<typeof place.current>) {
    const { offset, height, contentHeight } = Object.assign(place.current, change);
    setCutsTop(offset > SLACK);
    setCutsBottom(height > 0 && contentHeight - offset - height > SLACK);
  }

  return {
    style: {
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderTopColor: cutsTop ? colour : 'transparent',
      borderBottomColor: cutsBottom ? colour : 'transparent',
    },
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => update({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => update({ height: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => update({ contentHeight }),
  } satisfies ScrollViewProps;
}
