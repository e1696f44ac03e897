package catalogue

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"maps"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"saturdayfive/server/internal/provider"
	"saturdayfive/server/internal/store"
)

var eventIDPattern = regexp.MustCompile(`^[a-z0-9-]+$`)

// ResolveEvents returns the event id of every slug in results and roles, creating a closed event for an
// unknown slug. tx must be a transaction that holds no row lock yet: it waits for a running import.
func ResolveEvents(ctx context.Context, tx store.DBTX, results []provider.Result, roles []provider.VolunteerRole) (map[string]string, error) {
	candidates := buildClosedEvents(results)
	for _, role := range roles {
		if _, exists := candidates[role.EventSlug]; !exists {
			candidates[role.EventSlug] = store.InsertClosedEventParams{Slug: role.EventSlug, Name: role.EventSlug}
		}
	}
	queries := store.New(tx)
	return resolveSlugs(ctx, queries, candidates, func(event store.InsertClosedEventParams) (string, error) {
		event.ID = buildClosedEventID(event.Slug)
		if err := queries.InsertClosedEvent(ctx, event); err != nil {
			return "", err
		}
		if err := queries.UpsertEventSlug(ctx, store.UpsertEventSlugParams{Slug: event.Slug, EventID: event.ID}); err != nil {
			return "", err
		}
		return event.ID, mergeSupersededEvents(ctx, tx)
	})
}

// ResolveImportedEvents is ResolveEvents for an uploaded page, whose text its uploader controls. A new event
// belongs to uploaderID and does not own its slug, so no other account's history shows the text.
func ResolveImportedEvents(ctx context.Context, tx store.DBTX, uploaderID uuid.UUID, results []provider.Result) (map[string]string, error) {
	queries := store.New(tx)
	return resolveSlugs(ctx, queries, buildClosedEvents(results), func(event store.InsertClosedEventParams) (string, error) {
		digest := sha256.Sum256(fmt.Appendf(nil, "%s %q %q %t", uploaderID, event.Name, event.Country, event.IsJunior))
		event.ID, event.UploaderID = fmt.Sprintf("imported-%s-%x", event.Slug, digest[:8]), &uploaderID
		return event.ID, queries.InsertClosedEvent(ctx, event)
	})
}

func buildClosedEventID(slug string) string {
	return "closed-" + slug
}

func buildClosedEvents(results []provider.Result) map[string]store.InsertClosedEventParams {
	events := map[string]store.InsertClosedEventParams{}
	for _, result := range results {
		if _, exists := events[result.EventSlug]; !exists {
			events[result.EventSlug] = store.InsertClosedEventParams{
				Slug:     result.EventSlug,
				Name:     cmp.Or(result.EventShortName, result.EventSlug),
				Country:  provider.GetCountryName(result.EventHost),
				IsJunior: result.IsJunior,
			}
		}
	}
	return events
}

func resolveSlugs(
	ctx context.Context,
	queries *store.Queries,
	candidates map[string]store.InsertClosedEventParams,
	createEvent func(store.InsertClosedEventParams) (id string, err error),
) (map[string]string, error) {
	if err := queries.LockCatalogueShared(ctx); err != nil {
		return nil, fmt.Errorf("lock catalogue: %w", err)
	}
	// Concurrent transactions insert in the same order, so they cannot deadlock.
	slugs := slices.Sorted(maps.Keys(candidates))
	knownSlugs, err := queries.ListEventSlugs(ctx, slugs)
	if err != nil {
		return nil, fmt.Errorf("read event slugs: %w", err)
	}
	eventIDs := make(map[string]string, len(slugs))
	for _, known := range knownSlugs {
		eventIDs[known.Slug] = known.EventID
	}
	for _, slug := range slugs {
		if _, isKnown := eventIDs[slug]; isKnown {
			continue
		}
		if eventIDs[slug], err = createEvent(candidates[slug]); err != nil {
			return nil, fmt.Errorf("create closed event %s: %w", slug, err)
		}
	}
	return eventIDs, nil
}
