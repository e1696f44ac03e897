import { expect, test } from 'vitest';

import { buildCancellation, buildEvent, buildResult } from '../testing';
import {
  filterEvents,
  getEventStatus,
  summarizeVisits,
  type EventContext,
  type EventFilter,
} from './event-status';
import { getPinKind } from './markers';

const bushyPark = buildEvent({ id: '1', shortName: 'Bushy Park' });
const bedfont = buildEvent({ id: '2', shortName: 'Bedfont Lakes' });
const thePonds = buildEvent({ id: '3', shortName: 'The Ponds' });
const kewJuniors = buildEvent({ id: '4', shortName: 'Kew juniors', isJunior: true });
const events = [bushyPark, bedfont, thePonds, kewJuniors];

const history = summarizeVisits([
  buildResult({ runDate: '2026-01-03', timeSeconds: 1500 }),
  buildResult({ runDate: '2026-01-10', timeSeconds: 1445 }),
  buildResult({ runDate: '2026-01-17', timeSeconds: 1600 }),
  buildResult({ eventId: 'closed', eventShortName: 'Łódź' }),
]);
const context: EventContext = { homeEventId: null, history, cancellationsByEventId: new Map() };

test('a visited event has its run count and best time', () => {
  expect(getEventStatus(bushyPark, context).visits).toEqual({ runCount: 3, bestSeconds: 1445 });
});

test.each([
  ['is left out of the best time beside a run', 'run', 1510],
  ['gives the best time of an event without a run', 'walk', 1445],
] as const)('a jog %s', (_, otherActivityType, bestSeconds) => {
  const { visitsByEventId } = summarizeVisits([
    buildResult({ runDate: '2026-01-03', timeSeconds: 1510, activityType: otherActivityType }),
    buildResult({ runDate: '2026-01-10', timeSeconds: 1445, activityType: 'jog' }),
  ]);
  expect(visitsByEventId.get('1')).toEqual({ runCount: 2, bestSeconds });
});

test.each([
  ['The Ponds', 'P'],
  ['Bedfont Lakes', null],
  ['Lloyd', null],
  ['3 Brooks', null],
])('the new letter of %s is %s', (shortName, expected) => {
  expect(getEventStatus({ id: '9', shortName }, context).newLetter).toBe(expected);
});

test('no event is called new while the results are unknown', () => {
  expect(getEventStatus(thePonds, { ...context, history: null })).toMatchObject({
    isUnvisited: false,
    newLetter: null,
  });
});

test.each<[EventFilter[], string[]]>([
  [[], ['1', '2', '3', '4']],
  [['5k'], ['1', '2', '3']],
  [['junior'], ['4']],
  [
    ['5k', 'junior'],
    ['1', '2', '3', '4'],
  ],
  [['unvisited'], ['2', '3', '4']],
  [['newLetter'], ['3', '4']],
  [['5k', 'unvisited', 'newLetter'], ['3']],
])('the filters %j keep the events %j', (filters, expectedIds) => {
  expect(filterEvents(events, filters, history).map(({ id }) => id)).toEqual(expectedIds);
});

test('a pin shows a cancellation before home, and home before a visit', () => {
  const homeContext = { ...context, homeEventId: '1' };
  const cancellation = { ...buildCancellation({ date: '2027-01-16' }), daysAhead: 1 };
  const cancelledContext = { ...homeContext, cancellationsByEventId: new Map([['1', cancellation]]) };
  const kinds = [cancelledContext, homeContext, context].map((each) =>
    getPinKind(getEventStatus(bushyPark, each)),
  );
  expect(kinds).toEqual(['cancelled', 'home', 'visited']);
});

test('an unvisited pin shows whether it earns a letter', () => {
  expect([thePonds, bedfont].map((event) => getPinKind(getEventStatus(event, context)))).toEqual([
    'newLetter',
    'plain',
  ]);
});
