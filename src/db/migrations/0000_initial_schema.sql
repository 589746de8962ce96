CREATE TABLE `coach_notes` (
	`run_id` text PRIMARY KEY NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
CREATE TABLE `form_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`date` text NOT NULL,
	`clip_name` text NOT NULL,
	`cadence` integer NOT NULL,
	`symmetry_pct` real NOT NULL,
	`symmetry_margin_pct` real NOT NULL,
	`step_count` integer NOT NULL,
	`tips` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `form_checks_created_at` ON `form_checks` (`created_at`);--> statement-breakpoint
CREATE TABLE `fuel_logs` (
	`date` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`gel` text NOT NULL,
	`servings` text NOT NULL,
	`gut_score` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `fuel_logs_session` ON `fuel_logs` (`session_id`);--> statement-breakpoint
CREATE TABLE `fuel_plans` (
	`race_id` text PRIMARY KEY NOT NULL,
	`gel` text NOT NULL,
	`weather` text NOT NULL,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `kept_rest_days` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `plan_changes` (
	`race_id` text NOT NULL,
	`made_on` text NOT NULL,
	`diff` text NOT NULL,
	PRIMARY KEY(`race_id`, `made_on`),
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plan_edits` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`race_id` text NOT NULL,
	`made_on` text NOT NULL,
	`details` text NOT NULL,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plan_edits_id_unique` ON `plan_edits` (`id`);--> statement-breakpoint
CREATE INDEX `plan_edits_race` ON `plan_edits` (`race_id`);--> statement-breakpoint
CREATE TABLE `race_snapshots` (
	`race_id` text PRIMARY KEY NOT NULL,
	`made_on` text NOT NULL,
	`snapshot` text NOT NULL,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `races` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`distance` text NOT NULL,
	`date` text NOT NULL,
	`goal_time_sec` integer,
	`base` text NOT NULL,
	`run_days` text NOT NULL,
	`long_run_day` integer NOT NULL,
	`weekly_max_km` real,
	`recent_result` text,
	`is_run_walk` integer NOT NULL,
	`created_at` integer NOT NULL,
	`start_date` text NOT NULL,
	`plan_computed_on` text NOT NULL,
	`is_archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `saved_plans` (
	`race_id` text PRIMARY KEY NOT NULL,
	`plan` text NOT NULL,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`race_id` text NOT NULL,
	`date` text NOT NULL,
	`week_number` integer NOT NULL,
	`type` text NOT NULL,
	`target_km` real NOT NULL,
	`workout` text NOT NULL,
	`fuel_practice` integer NOT NULL,
	`status` text NOT NULL,
	`run_ids` text NOT NULL,
	`original` text,
	`change_reason` text,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_race_date` ON `sessions` (`race_id`,`date`);--> statement-breakpoint
CREATE TABLE `training_weeks` (
	`race_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`number` integer NOT NULL,
	`phase` text NOT NULL,
	`is_step_back` integer NOT NULL,
	`planned_km` real NOT NULL,
	`long_run_km` real NOT NULL,
	`change_reason` text,
	PRIMARY KEY(`race_id`, `start_date`),
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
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
	`unreported_purchase` text,
	`receipt_refusal` text
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`weight_kg` real,
	`caffeine_ok` integer NOT NULL,
	`is_onboarded` integer NOT NULL,
	`pending_edits` text NOT NULL,
	`dismissed_notice_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_preference` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_enabled` integer NOT NULL,
	`minute_of_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `best_efforts` (
	`run_id` text NOT NULL,
	`distance` text NOT NULL,
	`duration_sec` real NOT NULL,
	`is_average_pace` integer NOT NULL,
	`start` integer NOT NULL,
	PRIMARY KEY(`run_id`, `distance`),
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `best_efforts_ranking` ON `best_efforts` (`distance`,`duration_sec`,`start`);--> statement-breakpoint
CREATE TABLE `health_import` (
	`id` integer PRIMARY KEY NOT NULL,
	`access` text DEFAULT 'notAsked' NOT NULL,
	`cursor` text,
	`last_import_at` integer,
	`last_error` text
);
--> statement-breakpoint
CREATE TABLE `run_recordings` (
	`id` integer PRIMARY KEY NOT NULL,
	`external_id` text,
	`run_id` text,
	`start` integer NOT NULL,
	`elapsed_sec` integer NOT NULL,
	`content` text,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `run_recordings_externalId_unique` ON `run_recordings` (`external_id`);--> statement-breakpoint
CREATE INDEX `run_recordings_run_id` ON `run_recordings` (`run_id`);--> statement-breakpoint
CREATE INDEX `run_recordings_start` ON `run_recordings` (`start`);--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`source` text NOT NULL,
	`start` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`date` text NOT NULL,
	`distance_km` real NOT NULL,
	`duration_sec` integer NOT NULL,
	`elapsed_sec` integer NOT NULL,
	`avg_hr` integer,
	`is_estimate` integer NOT NULL,
	`recording_id` integer NOT NULL,
	`is_excluded_from_bests` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `runs_date_start` ON `runs` (`date`,`start`);--> statement-breakpoint
CREATE INDEX `runs_source` ON `runs` (`source`);--> statement-breakpoint
CREATE TABLE `streak_ranges` (
	`start_date` text PRIMARY KEY NOT NULL,
	`end_date` text NOT NULL,
	`day_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `streak_ranges_day_count` ON `streak_ranges` (`day_count`);