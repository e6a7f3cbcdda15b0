import type { AppLanguage } from '@clicker/core/languages';

export const MAILED_KINDS = ['verification', 'passwordReset'] as const;

export type MailedKind = (typeof MAILED_KINDS)[number];

type Wording = Record<MailedKind, Record<'subject' | 'instruction' | 'ifUnexpected', string>> & {
  terms: (minutes: number) => string;
};

export const WORDING: Record<AppLanguage, Wording> = {
  en: {
    terms: (minutes) => `It works once, within ${minutes} minutes. Do not share it.`,
    verification: {
      subject: 'Confirm your email for Classroom Clicker Quiz',
      instruction: 'To confirm your email, type this code into the app:',
      ifUnexpected: 'If you did not sign up, you can ignore this mail.',
    },
    passwordReset: {
      subject: 'Reset your Classroom Clicker Quiz password',
      instruction: 'To choose a new password, type this code into the app:',
      ifUnexpected: 'If you did not ask for it, your password stays as it is.',
    },
  },
  hi: {
    terms: (minutes) => `यह ${minutes} मिनट के भीतर, एक ही बार चलेगा। इसे किसी को न बताएँ।`,
    verification: {
      subject: 'Classroom Clicker Quiz के लिए अपने ईमेल की पुष्टि करें',
      instruction: 'अपने ईमेल की पुष्टि के लिए यह कोड ऐप में लिखें:',
      ifUnexpected: 'अगर आपने खाता नहीं बनाया है, तो इस मेल पर ध्यान न दें।',
    },
    passwordReset: {
      subject: 'Classroom Clicker Quiz का नया पासवर्ड बनाएँ',
      instruction: 'नया पासवर्ड चुनने के लिए यह कोड ऐप में लिखें:',
      ifUnexpected: 'अगर आपने यह कोड नहीं माँगा है, तो आपका पासवर्ड वही रहेगा।',
    },
  },
  kn: {
    terms: (minutes) => `ಇದನ್ನು ${minutes} ನಿಮಿಷಗಳ ಒಳಗೆ ಒಮ್ಮೆ ಮಾತ್ರ ಬಳಸಬಹುದು. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.`,
    verification: {
      subject: 'Classroom Clicker Quiz ಗಾಗಿ ನಿಮ್ಮ ಇಮೇಲ್ ದೃಢೀಕರಿಸಿ',
      instruction: 'ನಿಮ್ಮ ಇಮೇಲ್ ದೃಢೀಕರಿಸಲು ಈ ಕೋಡ್ ಅನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ನಮೂದಿಸಿ:',
      ifUnexpected: 'ನೀವು ಖಾತೆ ತೆರೆದಿಲ್ಲದಿದ್ದರೆ, ಈ ಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಬಹುದು.',
    },
    passwordReset: {
      subject: 'ನಿಮ್ಮ Classroom Clicker Quiz ಪಾಸ್‌ವರ್ಡ್ ಮರುಹೊಂದಿಸಿ',
      instruction: 'ಹೊಸ ಪಾಸ್‌ವರ್ಡ್ ಆರಿಸಲು ಈ ಕೋಡ್ ಅನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ನಮೂದಿಸಿ:',
      ifUnexpected: 'ನೀವು ಇದನ್ನು ಕೇಳಿಲ್ಲದಿದ್ದರೆ, ನಿಮ್ಮ ಪಾಸ್‌ವರ್ಡ್ ಹಾಗೆಯೇ ಇರುತ್ತದೆ.',
    },
  },
  ur: {
    terms: (minutes) => `یہ ${minutes} منٹ کے اندر، ایک ہی بار چلے گا۔ اسے کسی کو نہ بتائیں۔`,
    verification: {
      subject: 'اپنے ای میل کی تصدیق کریں: Classroom Clicker Quiz',
      instruction: 'اپنے ای میل کی تصدیق کے لیے یہ کوڈ ایپ میں لکھیں:',
      ifUnexpected: 'اگر آپ نے اکاؤنٹ نہیں بنایا، تو اس میل کو نظر انداز کر دیں۔',
    },
    passwordReset: {
      subject: 'نیا پاس ورڈ بنائیں: Classroom Clicker Quiz',
      instruction: 'نیا پاس ورڈ چننے کے لیے یہ کوڈ ایپ میں لکھیں:',
      ifUnexpected: 'اگر آپ نے یہ کوڈ نہیں مانگا، تو آپ کا پاس ورڈ وہی رہے گا۔',
    },
  },
};
