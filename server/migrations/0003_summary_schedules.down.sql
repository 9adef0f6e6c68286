DROP TABLE summary_schedules;
