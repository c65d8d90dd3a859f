import { keyword } from './wording';

/** Looks a word up in lists parted by spaces. The lists are model-translated. */
function dictionary<Meaning extends string>(lists: Record<Meaning, string>) {
  const meanings = new Map<string, Meaning>();
  for (const meaning of Object.keys(lists) as Meaning[]) {
    for (const word of lists[meaning].split(/\s+/)) meanings.set(keyword(word), meaning);
  }
  return (text: string) => meanings.get(keyword(text));
}

/** What people type for a day. `tick` and `x` stand apart, since a tick changes what an x means. */
export const markWordOf = dictionary({
  tick: '✓ ✔ ✅ ☑ √ 🗸 ○ ◯ 〇 ◎ ⭕ o v',
  x: 'x х × ☒',
  full: `y yes yep true done did ok okay complete completed full success check checked kept + * •
    ● ■ ★ ⭐ 👍 💪 🔥 🟢 🟩 [x] sí hecho verdadero sim feito verdadeiro oui fait vrai ja j erledigt
    wahr fatto vero gedaan waar tak zrobione prawda evet tamam doğru да готово истина نعم تم はい 済
    完了 예 네 완료 是 完成`,
  minimum: `minimum min partial partly half ½ △ ▲ ◐ 🟡 🟨 mínimo parcial partiel teilweise parziale
    deels częściowo kısmen минимум частично جزئي 一部 부분 部分`,
  rest: `rest restday skip skipped off dayoff sick holiday vacation pause paused excused 💤 descanso
    repos ruhetag riposo rust odpoczynek dinlenme отдых راحة 休 休み 휴식 休息`,
  missed: `n no nope miss missed fail failed notdone incomplete slip slipped ✗ ✘ ✕ ✖ ❌ ❎ 👎 🔴 🟥 não
    non nein nee nie hayır нет لا いいえ 아니요 否`,
  // A checkbox that nobody ticked is saved as FALSE.
  unmarked: `unmarked false ☐ □ ⬜ [] n/a falso faux falsch onwaar fałsz yanlış ложь -`,
});

export const headingOf = dictionary({
  date: `date day when timestamp datetime fecha día data jour datum tag giorno dag dzień tarih gün
    дата день التاريخ تاريخ اليوم 日付 날짜 日期`,
  habit: `habit habits habitname name task taskname activity title hábito nombre actividad nome
    habitude nom activité gewohnheit aktivität abitudine gewoonte naam nawyk nazwa alışkanlık
    привычка название العادة عادة 習慣 습관 习惯`,
  status: `status state done completed complete result outcome mark check checked estado hecho feito
    statut fait erledigt stato fatto gedaan zrobione durum статус выполнено الحالة 状態 完了 상태 완료
    状态 完成`,
  amount: `value amount count quantity qty valor cantidad quantidade valeur quantité wert anzahl
    menge valore quantità waarde aantal wartość ilość değer miktar значение количество القيمة 値 回数
    값 数量 数值`,
  unit: 'unit units unidad unidade unité einheit unità eenheid jednostka birim единица 単位 단위 单位',
  target: 'target goal meta objetivo objectif ziel obiettivo doel cel hedef цель 目標 목표 目标',
  note: `note notes comment comments memo remark remarks nota notas comentario commentaire notiz
    notizen kommentar commento notitie opmerking notatka uwagi not notlar заметка заметки
    комментарий ملاحظة ملاحظات メモ 備考 메모 비고 备注`,
  bookkeeping: `id habitid # nr no week weeknumber weekday month year total totals sum score average
    percent % streak semana mes año ano semaine mois année woche kw monat jahr summe gesamt
    settimana totale totaal tydzień suma razem hafta toplam неделя итого المجموع 合計 합계 合计`,
});

export const unitOf = dictionary({
  pages: `page pages pg pp página páginas seite seiten pagine pagina's stron strony sayfa страниц
    стр صفحة صفحات ページ 페이지 页`,
  minutes: `min mins minute minutes minuto minutos minuten minuti minut minuty dakika dk мин минут
    دقيقة دقائق 分 분 分钟`,
  steps:
    'step steps pasos passos pas schritte passi stappen kroki kroków adım шагов خطوة 歩 걸음 步',
});

/** How each month's name begins, as `keyword` spells it. */
const MONTHS = [
  'jan|ene|gen|sty|oca|янв|يناير',
  'feb|fev|lut|sub|фев|فبراير',
  'mar|mrz|maa|mrt|мар|مارس',
  'apr|abr|avr|kwi|nis|апр|ابريل',
  'may|mai|mag|mei|maj|маи|мая|مايو',
  'jun|juin|giu|cze|haz|июн|يونيو',
  'jul|juil|lug|lip|tem|июл|يوليو',
  'aug|ago|aou|sie|agu|авг|اغسطس',
  'sep|set|wrz|eyl|сен|سبتمبر',
  'oct|okt|out|ott|paz|eki|окт|اكتوبر',
  'nov|lis|kas|ноя|نوفمبر',
  'dec|dez|dic|gru|ara|дек|ديسمبر',
].map((beginnings) => new RegExp(`^(?:${beginnings})`));

/** From 1 to 12, or 0 for any other word. */
export function monthOf(word: string): number {
  const plain = keyword(word);
  return MONTHS.findIndex((name) => name.test(plain)) + 1;
}
