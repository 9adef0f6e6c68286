DROP TABLE statement_preferences, statement_merges, statement_uploads;
