export const ITEMS = [
  ['00123', 'Café filter papers, 200', 'box'],
  ['BLT-M8-40', 'Hex bolt M8 × 40, zinc', 'bag'],
  ['NUT-M8', 'Lock nut M8', 'bag'],
  ['GLV-NIT-L', 'Nitrile gloves, large', 'box'],
  ['TPE-48', 'Packing tape 48 mm, clear', 'roll'],
  ['WRP-500', 'Stretch wrap 500 mm', 'roll'],
  ['CTN-DW-M', 'Double-wall carton, medium', 'each'],
  ['LBL-100', 'Thermal labels 100 × 150', 'roll'],
  ['OIL-H46', 'Hydraulic oil ISO 46, 20 l', 'drum'],
  ['VST-HV-M', 'High-visibility vest, medium', 'each'],
  ['PEA-2K5', 'Frozen garden peas, 2.5 kg', 'case'],
  ['BTR-250', 'Unsalted butter, 250 g', 'case'],
].map(([code, description, unit]) => ({ code, description, unit }));

export const LOCATIONS = Object.entries({
  'Small parts': ['A-01-1', 'A-02-3', 'A-03-2', 'A-10-1', 'A-11-4'],
  Packaging: ['B-01-1', 'B-02-2', 'B-04-1', 'B-07-3'],
  Bulk: ['C-01-1'],
  'Cold store': ['F-01-1', 'F-02-2'],
}).flatMap(([zone, codes]) => codes.map((code) => ({ code, zone })));

const BIN_OF_ITEM = {
  '00123': 'A-01-1',
  'BLT-M8-40': 'A-03-2',
  'NUT-M8': 'A-02-3',
  'GLV-NIT-L': 'A-10-1',
  'VST-HV-M': 'A-11-4',
  'TPE-48': 'B-01-1',
  'WRP-500': 'B-02-2',
  'CTN-DW-M': 'B-04-1',
  'LBL-100': 'B-07-3',
  'OIL-H46': 'C-01-1',
  'PEA-2K5': 'F-01-1',
  'BTR-250': 'F-02-2',
};

const indent = (number, destination, priority, status, quantities) => ({
  number,
  destination,
  priority,
  status,
  lines: Object.entries(quantities).map(([itemCode, requestedQty]) => ({
    itemCode,
    locationCode: BIN_OF_ITEM[itemCode],
    requestedQty,
  })),
});

export const INDENTS = [
  indent('IND-1041', 'Assembly line 2', 'normal', 'picked', { 'BLT-M8-40': 6, 'NUT-M8': 6 }),
  indent('IND-1042', 'Packing hall', 'normal', 'picking', { 'TPE-48': 24, 'WRP-500': 6, 'CTN-DW-M': 150 }),
  indent('IND-1043', 'Maintenance workshop', 'high', 'ready', {
    'OIL-H46': 2,
    'GLV-NIT-L': 4,
    'BLT-M8-40': 10,
  }),
  indent('IND-1044', 'Staff canteen', 'normal', 'ready', { 'PEA-2K5': 3, 'BTR-250': 2, '00123': 5 }),
  indent('IND-1045', 'North depot', 'low', 'ready', { 'VST-HV-M': 12, 'LBL-100': 8 }),
  indent('IND-1046', 'Assembly line 1', 'normal', 'draft', { 'NUT-M8': 20 }),
];
