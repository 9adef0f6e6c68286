DROP TABLE rate_limits, sign_in_codes, sessions, users;
