DROP FUNCTION find_personal_best;
DROP INDEX results_by_time, imported_results_by_time;
DROP VIEW account_results, stored_results, account_athletes;
