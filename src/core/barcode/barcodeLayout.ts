import type { BarcodeModules } from './encodeBarcode';

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** Below this many points per module, checkout scanners start to fail. */
const MIN_SCANNABLE_MODULE_SIZE = 1.5;
const MAX_BAR_HEIGHT = 190;

export function getColumnCount(modules: BarcodeModules): number {
  return modules[0]?.length ?? 0;
}

/** Returns the largest size in `bounds` whose modules are whole device pixels. */
export function fitBarcode(
  modules: BarcodeModules,
  bounds: Size,
  pixelRatio: number,
): Size {
  const isLinear = modules.length === 1;
  const columnCount = getColumnCount(modules);
  const maxModuleSize = Math.min(
    bounds.width / columnCount,
    isLinear ? Infinity : bounds.height / modules.length,
  );
  // A symbol with more modules than there are pixels is scaled to fit.
  const moduleSize =
    Math.floor(maxModuleSize * pixelRatio) / pixelRatio || maxModuleSize;
  return {
    width: columnCount * moduleSize,
    height: isLinear
      ? Math.floor(Math.min(bounds.height, MAX_BAR_HEIGHT))
      : modules.length * moduleSize,
  };
}

export function rotateSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Whether a symbol is too fine across `bounds`, and larger along them. */
export function needsRotation(
  modules: BarcodeModules,
  bounds: Size,
  pixelRatio: number,
): boolean {
  const { width } = fitBarcode(modules, bounds, pixelRatio);
  return (
    width / getColumnCount(modules) < MIN_SCANNABLE_MODULE_SIZE &&
    fitBarcode(modules, rotateSize(bounds), pixelRatio).width > width
  );
}

/** Returns an SVG path in module units, with a rectangle for each black run. */
export function createBarcodePath(modules: BarcodeModules): string {
  return modules
    .flatMap((row, rowIndex) =>
      [...row.matchAll(/1+/g)].map(
        ({ index, 0: { length } }) =>
          `M${index} ${rowIndex}h${length}v1h-${length}z`,
      ),
    )
    .join('');
}
