const createCsvFile = (name, rows) => ({ name, mime: 'text/csv', content: `${rows.join('\n')}\n` });

export const PRICE_LIST_FILE = createCsvFile('Wholesale price list.csv', [
  'Coffee,Under 20 kg (KRW/kg),20 kg or more (KRW/kg)',
  'Hanbit House Blend,28000,26000',
  'Ethiopia Guji,41000,38500',
  'Colombia Huila,34000,32000',
  'Sugarcane Decaf,37000,35000',
]);

export const ROAST_PLAN_FILE = createCsvFile('다음 주 로스팅 일정.csv', [
  '요일,원두,수량(kg)',
  '월,하우스 블렌드,420',
  '화,에티오피아 구지,120',
  '목,콜롬비아 우일라,180',
  '금,디카페인,60',
]);

export const OVERDUE_INVOICES_FILE = createCsvFile('Overdue invoices.csv', [
  'Customer,Owner,Days overdue,Amount (KRW)',
  'Slow Drip Yeonnam,Mina Seo,18,1120000',
  'Harbour Espresso,Junho Kang,34,2480000',
]);

export const SUPPLY_TERMS_FILE = createCsvFile('Namsan Hotel supply terms.csv', [
  'Monthly volume,Price (KRW/kg),Equipment',
  '80 kg,25500,One grinder on loan',
  '120 kg,24200,Two grinders on loan',
]);

export const INCENTIVES_FILE = createCsvFile('Sales incentives.csv', [
  'Team,Share of target,Pool (KRW)',
  'Seoul,108%,14600000',
  'Busan,97%,8900000',
]);
