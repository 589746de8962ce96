CREATE TABLE `day_checks` (
	`date` text PRIMARY KEY NOT NULL,
	`resting_hr` real,
	`resting_hr_source` text,
	`resting_hr_method` text,
	`hrv` real,
	`hrv_source` text,
	`hrv_method` text,
	`sleep_min` integer,
	`slept_badly` integer DEFAULT false NOT NULL,
	`niggle` text,
	`readiness` text DEFAULT 'unknown' NOT NULL
);
