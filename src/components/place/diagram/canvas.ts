/** The diagram's layout in pt. Labels take the space above TOP_Y and below FLOOR_Y. */
export const CANVAS_WIDTH = 124;
export const CANVAS_HEIGHT = 168;
export const CENTER_X = CANVAS_WIDTH / 2;
export const TOP_Y = 22;
export const FLOOR_Y = 140;
export const BOTTOM_LABEL_Y = 165;
