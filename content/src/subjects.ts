/** Those of the built-in chapters. They are listed apart so that a form need not load the bank. */
export const SUBJECTS = ['Mathematics', 'Science', 'English', 'Hindi', 'EVS', 'Social Science'];
