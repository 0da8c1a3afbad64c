ALTER TABLE `writtenWorkouts` ADD `isDirty` integer DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX `writtenWorkoutsByDirtyFlag` ON `writtenWorkouts` (`isDirty`);