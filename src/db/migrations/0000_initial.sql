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
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`tier` text NOT NULL,
	`source` text,
	`expires_at` integer,
	`trial_used` integer NOT NULL,
	`trusted_at` integer NOT NULL,
	`device_at` integer NOT NULL,
	`unreported_purchase` text
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`weight_kg` real,
	`caffeine_ok` integer NOT NULL,
	`is_onboarded` integer NOT NULL,
	`pending_edits` text NOT NULL
);
