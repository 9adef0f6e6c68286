DROP TABLE statement_preferences, statement_duplicates, statement_merges, statement_uploads;
