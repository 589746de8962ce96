PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_plan_edits` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`race_id` text,
	`made_on` text NOT NULL,
	`details` text NOT NULL,
	FOREIGN KEY (`race_id`) REFERENCES `races`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_plan_edits`("sequence", "id", "race_id", "made_on", "details") SELECT "sequence", "id", "race_id", "made_on", "details" FROM `plan_edits`;--> statement-breakpoint
DROP TABLE `plan_edits`;--> statement-breakpoint
ALTER TABLE `__new_plan_edits` RENAME TO `plan_edits`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE UNIQUE INDEX `plan_edits_id_unique` ON `plan_edits` (`id`);--> statement-breakpoint
CREATE INDEX `plan_edits_race` ON `plan_edits` (`race_id`);--> statement-breakpoint
UPDATE `plan_edits` SET `race_id` = NULL WHERE json_extract(`details`, '$.kind') IN ('illnessStart', 'illnessEnd') AND `race_id` IN (SELECT `id` FROM `races` WHERE NOT `is_archived`);
