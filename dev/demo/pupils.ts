// Invented: every name is a given name and a family name put together by position.
const GIVEN_NAMES = (
  'Aarav Ananya Arjun Ayesha Bhavana Chetan Deepa Divya Farhan Gauri Harini Imran Ishita Jaya ' +
  'Karthik Kavya Lakshmi Manoj Meena Naveen Neha Pooja Pradeep Rahul Rekha Sana Suresh Tara Vikram'
).split(' ');
const FAMILY_NAMES = 'Rao Khan Patil Nair Das Gowda Singh Shetty Reddy Joshi Ali'.split(' ');

export const DEMO_CLASS_SIZE = 55;

/** A different roster for each `classIndex`, in the order of a register. */
export function demoNames(classIndex: number): string[] {
  return Array.from({ length: DEMO_CLASS_SIZE }, (_empty, index) => {
    const position = classIndex * DEMO_CLASS_SIZE + index;
    return [
      GIVEN_NAMES[position % GIVEN_NAMES.length],
      FAMILY_NAMES[position % FAMILY_NAMES.length],
    ].join(' ');
  }).sort();
}
