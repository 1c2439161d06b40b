export const markerImages: Record<string, number> = {};

export type MarkerImageName = keyof typeof markerImages;
