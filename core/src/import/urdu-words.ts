import { anySpelling } from '../text/urdu-script';

/** Parts of patterns. They stand apart, as right-to-left text scrambles the code around it. */
export const URDU = {
  question: anySpelling('سوال'),
  questionInitial: anySpelling('س'),
  questions: anySpelling('سوالات'),
  number: anySpelling('نمبر'),
  option: anySpelling('آپشن|متبادل'),
  answer: anySpelling('جواب'),
  answers: anySpelling('جوابات|جوابی کلید'),
  right: anySpelling('صحیح|درست'),
  wrong: anySpelling('غلط'),
  explanation: anySpelling('وضاحت|تشریح|حل'),
  hint: anySpelling('اشارہ|نوٹ'),
  section: anySpelling('حصہ|سیکشن'),
  instructions: anySpelling('ہدایات'),

  chapter: anySpelling('باب|سبق'),
  topic: anySpelling('موضوع'),
  nameOf: anySpelling('کا نام'),
  difficulty: anySpelling('مشکل کی سطح|مشکل|دشواری'),
  easy: anySpelling('آسان'),
  medium: anySpelling('درمیانہ|درمیانی|متوسط'),
  hard: anySpelling('مشکل'),
  language: anySpelling('زبان'),

  andOr: anySpelling('اور|یا'),
  because: anySpelling('کیونکہ|کیوں کہ'),
  postposition: anySpelling('کا|کی|کے|کو|میں|سے|پر'),
  only: anySpelling('صرف'),
  statement: anySpelling('بیان'),
  above: anySpelling('مندرجہ بالا|درج بالا|مذکورہ|اوپر'),
  these: anySpelling('مندرجہ|ان میں'),
  allOrNone: anySpelling('تمام|سبھی|سب|دونوں|تینوں|چاروں|کوئی نہیں|کوئی بھی نہیں'),
};
