const WIDTH = 500;
const HEIGHT = 700;
const JERSEY_PATH =
  'M185 150q65 36 130 0l90 42 42 108-72 26-16-40v244H141V286l-16 40-72-26 42-108z';
const STRIPES_PATH = 'M0 400L500 90v90L0 490zM0 520L500 210v36L0 556z';

/** Draws a fictional trading card for `playerName` and returns it as a data URL. */
export async function drawCardArt(playerName, index) {
  await document.fonts.load('1px Outfit-Bold');
  const hue = (215 + index * 67) % 360;
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { willReadFrequently: true });

  context.fillStyle = '#E5E9EF';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.roundRect(20, 20, WIDTH - 40, HEIGHT - 40, 16);
  context.clip();

  const gradient = context.createLinearGradient(0, 0, WIDTH, HEIGHT);
  gradient.addColorStop(0, `hsl(${hue} 85% 58%)`);
  gradient.addColorStop(1, `hsl(${hue} 75% 22%)`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#FFFFFF30';
  context.fill(new Path2D(STRIPES_PATH));
  context.fillStyle = '#0B0D12';
  context.fillRect(0, 570, WIDTH, 82);

  context.textAlign = 'center';
  context.fillStyle = '#FFFFFF';
  context.fill(new Path2D(JERSEY_PATH));
  context.font = '46px Outfit-Bold';
  context.fillText(playerName.split(' ').at(-1).toUpperCase(), WIDTH / 2, 627, WIDTH - 90);
  context.fillStyle = `hsl(${hue} 75% 24%)`;
  context.font = '160px Outfit-Bold';
  context.fillText(String(((index * 37) % 89) + 2), WIDTH / 2, 410);
  return canvas.toDataURL('image/jpeg', 0.95);
}
