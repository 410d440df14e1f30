import { MIN_TOUCH_SIZE } from '@/theme';

export const CELL_GAP = 3;
export const ROW_HEIGHT = MIN_TOUCH_SIZE + CELL_GAP;
export const MIN_COLUMN_WIDTH = MIN_TOUCH_SIZE + CELL_GAP;
export const HEADING_HEIGHT = 26;
