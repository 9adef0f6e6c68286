DROP TABLE rate_limits, sign_in_codes, sessions, deletion_markers, users;
