DROP TABLE routine_schedules, parse_requests, ai_keys;
