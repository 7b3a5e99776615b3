export const colors = {
  page: '#191919',
  bar: '#232323',
  card: '#2A2A2A',
  control: '#3C3C3C',
  secondary: '#555555',
  outline: '#808080',
  scrim: '#000000B3',

  text: '#FFFFFF',
  body: '#E0E0E0',
  muted: '#A9A9A9',
  link: '#A9D6C6',

  accent: '#EB5F1C',
  accentText: '#FF7A3D',
  onAccent: '#191919',

  toDo: '#FFA500',
  inProgress: '#FFD700',
  done: '#3CB371',
  doneText: '#63D396',
  overdue: '#FF4545',
  overdueText: '#FF9191',
  destructive: '#C62828',
  success: '#2E7D32',

  input: '#FFFFFF',
  inputText: '#333333',
  inputHint: '#6E6E6E',
  inputBorder: '#BC6135',
} as const;

export type ColorName = keyof typeof colors;

/** Fills for the labels of tasks, whose names are written on them in `onAccent`. */
export const labelColors = {
  blue: '#85B8FF',
  green: '#7ED6A0',
  orange: '#FFAA6B',
  purple: '#C3A6FF',
  red: '#FF8F85',
  teal: '#6FD3DC',
  yellow: '#EBD35F',
  pink: '#F5A3D3',
  grey: '#B8BEC6',
} as const;

/** A status: its colour for marks and fills, and one for text that stays readable on its tint. */
export const tones = {
  neutral: { fill: 'muted', text: 'body' },
  accent: { fill: 'accent', text: 'text' },
  info: { fill: 'link', text: 'link' },
  toDo: { fill: 'toDo', text: 'toDo' },
  inProgress: { fill: 'inProgress', text: 'inProgress' },
  done: { fill: 'done', text: 'doneText' },
  overdue: { fill: 'overdue', text: 'overdueText' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

/** A tone's colour at 20%. */
export function tint(tone: Tone): string {
  return `${colors[tones[tone].fill]}33`;
}
