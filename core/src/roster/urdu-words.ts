import { anySpelling } from '../text/urdu-script';

/** Parts of patterns. They stand apart, as right-to-left text scrambles the code around it. */
export const URDU = {
  name: anySpelling('نام'),
  pupil: anySpelling('طالب علم|طالبِ علم|طالبہ|طلبہ|طلبا|طلباء|طالبات'),
  of: anySpelling('کا|کے'),
  roll: anySpelling('رول نمبر|رول'),
  serial: anySpelling('نمبر شمار|شمار نمبر|سلسلہ نمبر|سیریل نمبر'),
  parent: anySpelling('والد|والدہ|ولدیت|سرپرست'),
  class: anySpelling('جماعت|کلاس'),
  section: anySpelling('سیکشن'),
  caption: anySpelling('جماعت|کلاس|اسکول|فہرست'),
};
