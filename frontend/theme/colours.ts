export const lightColours = {
  /** As a fill, under `white`. For text and strokes, `accent` keeps its contrast in the dark. */
  brand: '#0057ff',
  accent: '#0057ff',
  tint: '#e5eeff',
  ground: '#ffffff',
  card: '#ffffff',
  cardEdge: '#d9dce1',
  line: '#e4e6ea',
  field: '#eeeeee',
  text: '#000000',
  hint: '#5f6672',
  danger: '#c4162a',
  dangerFill: '#c4162a',
  success: '#0b7a43',
  paper: '#fff6df',
  paperEdge: '#e8d9b0',
  ink: '#33291a',
  inkHint: '#6f6146',
  scrim: 'rgba(0, 0, 0, 0.45)',
  white: '#ffffff',
  black: '#000000',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const darkColours: Colours = {
  ...lightColours,
  accent: '#82b1ff',
  tint: '#1b2a4a',
  ground: '#16181d',
  card: '#22252c',
  cardEdge: '#000000',
  line: '#343842',
  field: '#2e323b',
  text: '#ffffff',
  hint: '#a6adba',
  danger: '#ff8f99',
  success: '#5fd69a',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
