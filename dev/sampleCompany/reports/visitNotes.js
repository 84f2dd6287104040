const CUSTOMERS = [
  'Café Onda',
  'Slow Morning',
  'Harbor View Hotel',
  '모퉁이 커피',
  'Bakery Mille',
  'Paper Boat Books',
  'Station 9 Espresso',
  '느티나무 다방',
  'Northgate Offices',
  'Little Kiln',
  'Brunch Table',
];

const ENGLISH_NOTES = [
  'reordered the house blend and added 5 kg of decaf.',
  'tasted the new Guji. They want a quote for 20 kg a month.',
  'the grinder burrs are worn. Service is booked for next week.',
  'a second shop opens in spring. Left the equipment price list.',
  'asked for delivery before 8:00. I will check with Operations.',
  'a competitor offered 6% less. They stay if we keep the barista training.',
  'the overdue invoice was paid today.',
  'the owner was out. Left samples with the manager.',
  'dialled in the espresso with two new baristas.',
  'renewed for a year at the same price.',
  'cold brew sells well, so the standing order doubles.',
  'two bags arrived torn. Replaced them from the van.',
  'interested in drip bags with their own label.',
];

const KOREAN_NOTES = [
  '하우스 블렌드 재주문, 디카페인 5kg 추가했습니다.',
  '신규 원두 시음 반응이 좋아 견적서를 보내기로 했습니다.',
  '머신 압력이 낮아 다음 주에 점검 예정입니다.',
  '배송 요일을 화요일로 바꿔 달라고 요청받았습니다.',
  '연간 계약 연장에 합의했습니다.',
];

/** Returns two or three lines on customer visits. The same `variant` gives the same text. */
export function createVisitNotes(author, variant) {
  const notes = /\p{Script=Hangul}/u.test(author.name) ? KOREAN_NOTES : ENGLISH_NOTES;
  const lines = Array.from({ length: 2 + (variant % 2) }, (_, line) => {
    const index = variant * 3 + line;
    return `${CUSTOMERS[index % CUSTOMERS.length]}: ${notes[index % notes.length]}`;
  });
  return lines.join('\n');
}
