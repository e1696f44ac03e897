DROP TABLE milestone_defs, volunteer_roles, results, athletes;
