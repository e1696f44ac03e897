-- name: ListMilestones :many
SELECT category, threshold FROM milestone_defs ORDER BY category, threshold;
