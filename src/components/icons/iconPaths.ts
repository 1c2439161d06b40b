// Path data on Lucide's 24 x 24 grid. This file has no imports, so Node scripts can load it.

export const PRAM_PATHS = [
  'M3 10h14v1a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5z',
  'M3 10a7 7 0 0 1 7-7v7',
  'M17 10V8a3 3 0 0 1 3-3h1',
  'M4.5 20.5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
  'M12.5 20.5a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
];

export const BENCH_PATHS = [
  'M5 5h14a1 1 0 0 1 1 1v3a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1z',
  'M7 10v4M17 10v4',
  'M2 14h20',
  'M5 14v5M19 14v5',
];
