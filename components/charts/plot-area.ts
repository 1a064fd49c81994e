import type { Domain } from './axis';

/** Keeps a mark at the edge of the domain inside the canvas. */
export const PLOT_PADDING = 7;

/** Maps data values to offsets from the top left corner of a chart's canvas. */
export type PlotArea = {
  width: number;
  height: number;
  getX: (value: number) => number;
  getY: (value: number) => number;
};

const getFraction = (value: number, [min, max]: Domain): number => (value - min) / (max - min);

export function createPlotArea(width: number, height: number, xDomain: Domain, yDomain: Domain): PlotArea {
  return {
    width,
    height,
    getX: (value) => PLOT_PADDING + getFraction(value, xDomain) * (width - 2 * PLOT_PADDING),
    getY: (value) => height - PLOT_PADDING - getFraction(value, yDomain) * (height - 2 * PLOT_PADDING),
  };
}
