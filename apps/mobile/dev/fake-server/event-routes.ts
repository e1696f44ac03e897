import { FakeProblem, type FakeRoutes } from './state';

export const eventRoutes: FakeRoutes = {
  'GET /events': ({ state }) => ({ events: state.events }),
  'GET /events/:id'({ state, params: [eventId = ''] }) {
    const event = state.events.find(({ id }) => id === eventId);
    if (!event) throw new FakeProblem(404, 'not_found');
    const pageUrl = `https://events.example/${eventId}/`;
    return { ...event, isActive: true, courseNote: state.courseNotes[eventId] ?? null, pageUrl };
  },
  'GET /cancellations': ({ state }) => ({
    cancellations: state.cancellations,
    fetchedAt: state.cancellationsFetchedAt,
    providerStatus: state.providerStatus,
  }),
};
