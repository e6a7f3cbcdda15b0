export interface Board {
  code: string;
  name: string;
  /** The state or territory it serves. A national board has none. */
  region: string | null;
}

/** The boards that the app suggests. A teacher may type any other. */
export const BOARDS: readonly Board[] = [
  { code: 'CBSE', name: 'Central Board of Secondary Education', region: null },
  { code: 'CISCE', name: 'Council for the Indian School Certificate Examinations', region: null },
  { code: 'NIOS', name: 'National Institute of Open Schooling', region: null },
  { code: 'BSEAP', name: 'Board of Secondary Education, Andhra Pradesh', region: 'Andhra Pradesh' },
  {
    code: 'APSBE',
    name: 'Arunachal Pradesh State Board of Examination',
    region: 'Arunachal Pradesh',
  },
  { code: 'ASSEB', name: 'Assam State School Education Board', region: 'Assam' },
  { code: 'BSEB', name: 'Bihar School Examination Board', region: 'Bihar' },
  { code: 'CGBSE', name: 'Chhattisgarh Board of Secondary Education', region: 'Chhattisgarh' },
  { code: 'GBSHSE', name: 'Goa Board of Secondary and Higher Secondary Education', region: 'Goa' },
  {
    code: 'GSEB',
    name: 'Gujarat Secondary and Higher Secondary Education Board',
    region: 'Gujarat',
  },
  { code: 'BSEH', name: 'Board of School Education Haryana', region: 'Haryana' },
  {
    code: 'HPBOSE',
    name: 'Himachal Pradesh Board of School Education',
    region: 'Himachal Pradesh',
  },
  {
    code: 'JKBOSE',
    name: 'Jammu and Kashmir Board of School Education',
    region: 'Jammu and Kashmir',
  },
  { code: 'JAC', name: 'Jharkhand Academic Council', region: 'Jharkhand' },
  { code: 'KSEAB', name: 'Karnataka School Examination and Assessment Board', region: 'Karnataka' },
  { code: 'KERALA', name: 'Kerala Directorate of General Education', region: 'Kerala' },
  { code: 'MPBSE', name: 'Madhya Pradesh Board of Secondary Education', region: 'Madhya Pradesh' },
  {
    code: 'MSBSHSE',
    name: 'Maharashtra State Board of Secondary and Higher Secondary Education',
    region: 'Maharashtra',
  },
  { code: 'BSEM', name: 'Board of Secondary Education Manipur', region: 'Manipur' },
  { code: 'MBOSE', name: 'Meghalaya Board of School Education', region: 'Meghalaya' },
  { code: 'MBSE', name: 'Mizoram Board of School Education', region: 'Mizoram' },
  { code: 'NBSE', name: 'Nagaland Board of School Education', region: 'Nagaland' },
  { code: 'BSEO', name: 'Board of Secondary Education Odisha', region: 'Odisha' },
  { code: 'PSEB', name: 'Punjab School Education Board', region: 'Punjab' },
  { code: 'RBSE', name: 'Rajasthan Board of Secondary Education', region: 'Rajasthan' },
  {
    code: 'TNDGE',
    name: 'Directorate of Government Examinations Tamil Nadu',
    region: 'Tamil Nadu',
  },
  { code: 'BSETG', name: 'Board of Secondary Education Telangana', region: 'Telangana' },
  { code: 'TBSE', name: 'Tripura Board of Secondary Education', region: 'Tripura' },
  { code: 'UPMSP', name: 'Uttar Pradesh Madhyamik Shiksha Parishad', region: 'Uttar Pradesh' },
  { code: 'UBSE', name: 'Uttarakhand Board of School Education', region: 'Uttarakhand' },
  { code: 'WBBSE', name: 'West Bengal Board of Secondary Education', region: 'West Bengal' },
];
