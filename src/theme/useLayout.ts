import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIDE_BAR_WIDTH = 1100;
const MIN_TWO_COLUMN_WIDTH = 900;
const MIN_REGULAR_WIDTH = 720;
const MIN_REGULAR_HEIGHT = 720;
const SIDE_BAR_WIDTH = 208;
const RAIL_WIDTH = 84;

interface Layout {
  /** The side bar is an icon rail. */
  hasRail: boolean;
  sideBarWidth: number;
  /** Cards form one column. */
  isStacked: boolean;
  /** Rows have no room for secondary content. */
  isNarrow: boolean;
  /** The header and the side bar use less height. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const hasRail = width < MIN_FULL_SIDE_BAR_WIDTH;
  return {
    hasRail,
    sideBarWidth: hasRail ? RAIL_WIDTH : SIDE_BAR_WIDTH,
    isStacked: width < MIN_TWO_COLUMN_WIDTH || width < height,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
