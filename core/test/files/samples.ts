/** Each member of each sample, with the composite and category that it must get, or the error. */
export const SAMPLES = {
  'form-headings.csv': [
    ['74.0', 'Unsatisfactory'],
    ['41.5', 'Unsatisfactory'],
    ['78.1', 'Satisfactory'],
    ['81.0', 'Satisfactory'],
  ],
  'error-cell.xlsx': [['77.0', 'Satisfactory'], /cell I3.*#REF!/],
  'merged-cell.xlsx': Array(2).fill(['77.0', 'Satisfactory']),
  'three-sheets.xlsx': Array(2).fill(['85.5', 'Satisfactory']),
  'averaged-waist.xlsx': [['84.5', 'Satisfactory']],
  'dates-from-1904.xlsx': [['85.5', 'Satisfactory']],
};
