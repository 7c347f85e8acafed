import { DAY, HOUR, MINUTE } from '@sidelight/rules';
import ICAL from 'ical.js';
import { MAX_READ_STEPS, MAX_RULE_STEPS } from '../limits.js';
import { wallText } from './times.js';

const MAX_INTERVAL = 100_000;

const PERIODS = {
  SECONDLY: 1000,
  MINUTELY: MINUTE,
  HOURLY: HOUR,
  DAILY: DAY,
  WEEKLY: 7 * DAY,
};

/** The work that one read of a calendar may spend on all of its rules. */
export const createBudget = () => ({ steps: MAX_READ_STEPS });

// next() never returns for a rule that nothing matches, such as every
// 30 February. Each of its loops passes through one of these methods.
class BoundedIterator extends ICAL.RecurIterator {
  fromData(options) {
    this.spend = options.spend;
    super.fromData(options);
  }

  check_contracting_rules() {
    this.spend();
    return super.check_contracting_rules();
  }

  increment_monthday(days) {
    this.spend(days / 30);
    super.increment_monthday(days);
  }

  increment_month() {
    this.spend(5);
    super.increment_month();
  }

  increment_year(years) {
    this.spend(10);
    super.increment_year(years);
  }
}

const listOf = part => [part ?? []].flat().sort((a, b) => a - b);

/** A later start with the same pattern, so that an old series costs no more. */
const skipAhead = (rule, start, from) => {
  const interval = rule.interval ?? 1;
  if (rule.count || from <= start) {
    return start;
  }
  if (rule.freq === 'YEARLY' && rule.byday && rule.bymonth) {
    const date = new Date(start);
    const years = new Date(from).getUTCFullYear() - date.getUTCFullYear();
    const skipped = years - (years % interval);
    return skipped
      ? date.setUTCFullYear(date.getUTCFullYear() + skipped, 0, 1)
      : start;
  }
  const step = PERIODS[rule.freq] * interval;
  return step ? start + Math.floor((from - start) / step) * step : start;
};

/**
 * Splits a rule into what ical.js expands rightly and a filter for the rest:
 * BYMONTH below yearly, days that a month lacks, and "the 31st or the last day".
 */
const split = ({ count, until, ...rule }, start) => {
  const { freq, byday, bymonth, bymonthday, bysetpos, byyearday } = rule;
  const isYearly = freq === 'YEARLY';
  const withinMonth =
    freq === 'MONTHLY' || (isYearly && listOf(bymonth).length === 1);
  if (
    !freq ||
    rule.interval > MAX_INTERVAL ||
    rule.byweekno ||
    (bysetpos && !(withinMonth && !byday !== !bymonthday))
  ) {
    throw new Error('its repeat rule is of a kind that is not supported.');
  }
  const tests = [];
  if (bymonth) {
    tests.push(time => listOf(bymonth).includes(time.month));
  }
  if (isYearly && bymonthday) {
    const [first, years] = [new Date(start).getUTCFullYear(), rule.interval];
    tests.push(time => (time.year - first) % (years ?? 1) === 0);
    Object.assign(rule, { freq: 'MONTHLY', interval: 1 });
  }
  if (rule.freq !== 'YEARLY') {
    delete rule.bymonth;
  }
  for (const part of ['byhour', 'byminute'].filter(name => name in rule)) {
    rule[part] = listOf(rule[part]);
  }
  if (isYearly && !byday && !bymonthday && !byyearday) {
    tests.push(time => time.day === new Date(start).getUTCDate());
  }
  if (bysetpos && bymonthday) {
    delete rule.bysetpos;
    tests.push(time => {
      const days = listOf(bymonthday).filter(
        day => day <= ICAL.Time.daysInMonth(time.month, time.year),
      );
      return listOf(bysetpos).some(
        place => days.at(place > 0 ? place - 1 : place) === time.day,
      );
    });
  }
  return { rule, keeps: time => tests.every(test => test(time)) };
};

/** The wall times after `start` that a jCal rule gives, from `from` to `to`. */
export function* repeats(fullRule, { start, from, to, budget }) {
  const { rule, keeps } = split(fullRule, start);
  let steps = MAX_RULE_STEPS;
  const iterator = new BoundedIterator({
    rule: ICAL.Recur.fromData(rule),
    // The iterator always yields its own start, so that must precede `from`.
    dtstart: ICAL.Time.fromDateTimeString(
      wallText(skipAhead(fullRule, start, from - DAY)),
    ),
    spend: (cost = 1) => {
      steps -= cost;
      budget.steps -= cost;
      if (steps < 0 || budget.steps < 0) {
        throw new Error('its repeat rule is too dense, and was cut off.');
      }
    },
  });
  let left = (fullRule.count ?? Infinity) - 1;
  for (let time; left > 0 && (time = iterator.next()); ) {
    const wall = time.toUnixTime() * 1000;
    if (!(wall <= to)) {
      return;
    }
    if (wall > start && keeps(time)) {
      left -= 1;
      if (wall >= from) {
        yield wall;
      }
    }
  }
}
