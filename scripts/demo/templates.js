const yesNo = (id, text) => ({ id, text, type: 'yesno', required: true });
const number = (id, text, min, max) => ({ id, text, type: 'number', required: true, min, max });
const choice = (id, text, options) => ({ id, text, type: 'choice', required: true, options });
const text = (id, wording) => ({ id, text: wording, type: 'text', required: true });
const optional = (question) => ({ ...question, required: false });

export const TEMPLATES = [
  {
    name: 'Forklift pre-shift check',
    questions: [
      choice('truck', 'Which truck?', ['FL-01 Counterbalance', 'FL-02 Counterbalance', 'RT-01 Reach truck']),
      yesNo('tyres', 'Are the tyres and wheels free of damage?'),
      number('charge', 'Battery charge (%)', 0, 100),
      yesNo('forks', 'Are the forks straight, with no cracks?'),
      yesNo('mast', 'Do the mast and chains run smoothly?'),
      yesNo('leaks', 'Is the floor under the truck free of oil?'),
      yesNo('brakes', 'Do the foot brake and parking brake hold?'),
      yesNo('steering', 'Does the steering turn freely both ways?'),
      yesNo('horn', 'Do the horn, lights and reversing alarm work?'),
      yesNo('belt', 'Does the seat belt latch?'),
      optional(number('hours', 'Hour meter reading', 0, null)),
      optional(text('remarks', 'Anything the next driver should know?')),
    ],
  },
  {
    name: 'Cold store round',
    questions: [
      choice('round', 'Which round?', ['Start of shift', 'Mid shift', 'End of shift']),
      number('freezer-1', 'Freezer 1 air temperature (°C)', -40, 10),
      number('freezer-2', 'Freezer 2 air temperature (°C)', -40, 10),
      number('chiller', 'Chiller air temperature (°C)', -10, 25),
      yesNo('doors', 'Do all doors close and seal?'),
      choice('ice', 'Ice on the floor or the evaporators', ['None', 'Light', 'Heavy']),
      yesNo('release', 'Does the inside door release work?'),
      optional(text('action', 'What did you do about any fault?')),
    ],
  },
  {
    name: 'Dispatch check',
    questions: [
      choice('dock', 'Which dock?', ['Dock 1', 'Dock 2', 'Dock 3']),
      text('vehicle', 'Vehicle registration'),
      number('pallets', 'Pallets loaded', 0, 40),
      yesNo('labels', 'Does every label match the indent?'),
      yesNo('secured', 'Is the load wrapped and strapped?'),
      optional(text('seal', 'Seal number')),
    ],
  },
];
