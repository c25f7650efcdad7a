import { createCanvasContext, encodeJpeg } from '../standIns/canvas';

type Shape = [color: string, svgPath: string];

function drawShapes(width: number, height: number, shapes: Shape[]) {
  const context = createCanvasContext(width, height);
  for (const [color, svgPath] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(svgPath));
  }
  return context;
}

export function drawLandscape(): Uint8Array {
  const { canvas } = drawShapes(1200, 800, [
    ['#bfe0f7', 'M0 0h1200v800H0z'],
    ['#fbd468', 'M830 220a100 100 0 1 0 200 0a100 100 0 1 0 -200 0'],
    ['#7db69a', 'M300 800L800 400L1200 660V800z'],
    ['#4e9273', 'M0 580L320 310L620 610L820 520L1200 760V800H0z'],
  ]);
  return encodeJpeg(canvas);
}

/** A page of an identity document, with a silhouette beside `lines`. */
export function drawIdentityPage(title: string, lines: string[]): Uint8Array {
  const context = drawShapes(1110, 700, [
    ['#f3ede2', 'M0 0h1110v700H0z'],
    ['#8a1830', 'M0 0h1110v120H0z'],
    ['#d8dde6', 'M60 180h300v400H60z'],
    ['#8d99ad', 'M135 340a75 75 0 1 0 150 0a75 75 0 1 0 -150 0'],
    ['#8d99ad', 'M85 580a125 140 0 0 1 250 0z'],
  ]);
  context.font = 'bold 52px sans-serif';
  context.fillStyle = 'white';
  context.fillText(`${title} · SPECIMEN`, 60, 80);
  context.font = '46px sans-serif';
  context.fillStyle = '#24292e';
  lines.forEach((line, index) =>
    context.fillText(line, 420, 240 + index * 100),
  );
  return encodeJpeg(context.canvas);
}
