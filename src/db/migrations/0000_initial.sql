CREATE TABLE `outbox` (
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`base` text,
	`status` text NOT NULL,
	PRIMARY KEY(`recordType`, `recordId`)
);
--> statement-breakpoint
CREATE INDEX `outboxByStatus` ON `outbox` (`status`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`lastContent` text,
	PRIMARY KEY(`recordType`, `recordId`)
);
--> statement-breakpoint
CREATE TABLE `writtenWorkouts` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`fingerprint` text,
	`startsAt` integer NOT NULL,
	`endsAt` integer NOT NULL,
	`isDirty` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE INDEX `writtenWorkoutsByDirtyFlag` ON `writtenWorkouts` (`isDirty`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `localValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mediaStates` (
	`key` text PRIMARY KEY NOT NULL,
	`uploadedUid` text,
	`unusedSince` integer
);
--> statement-breakpoint
CREATE TABLE `customTechniques` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gamePlans` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`name` text NOT NULL,
	`nodes` text NOT NULL,
	`edges` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `injuries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`region` text NOT NULL,
	`severity` integer NOT NULL,
	`startDate` text NOT NULL,
	`healDays` integer NOT NULL,
	`status` text NOT NULL,
	`healedDate` text,
	`checkIns` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issues` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`techniqueKey` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `matches` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`tournamentId` text NOT NULL,
	`opponent` text NOT NULL,
	`result` text NOT NULL,
	`method` text NOT NULL,
	`pointsFor` integer NOT NULL,
	`pointsAgainst` integer NOT NULL,
	`advantagesFor` integer NOT NULL,
	`advantagesAgainst` integer NOT NULL,
	`penaltiesFor` integer NOT NULL,
	`penaltiesAgainst` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `matchesByTournament` ON `matches` (`tournamentId`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`tags` text NOT NULL,
	`techniqueKey` text,
	`photoKeys` text NOT NULL,
	`isConflictedCopy` integer NOT NULL,
	`body` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notesByDate` ON `notes` (`profileId`,`date`,`updatedAt`,`id`);--> statement-breakpoint
CREATE INDEX `notesByTechnique` ON `notes` (`profileId`,`techniqueKey`);--> statement-breakpoint
CREATE TABLE `partners` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`name` text NOT NULL,
	`belt` text NOT NULL,
	`stripes` integer NOT NULL,
	`scannedCode` text
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`name` text NOT NULL,
	`isChild` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `promotions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`belt` text NOT NULL,
	`stripes` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rounds` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`sessionId` text NOT NULL,
	`partnerId` text NOT NULL,
	`partnerBelt` text NOT NULL,
	`tapsGiven` integer NOT NULL,
	`tapsReceived` integer NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `roundsBySession` ON `rounds` (`sessionId`,`partnerId`,`partnerBelt`,`tapsGiven`,`tapsReceived`);--> statement-breakpoint
CREATE INDEX `roundsByPartner` ON `rounds` (`partnerId`,`sessionId`,`tapsGiven`,`tapsReceived`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`date` text NOT NULL,
	`startMinute` integer NOT NULL,
	`durationMin` integer NOT NULL,
	`kind` text NOT NULL,
	`format` text NOT NULL,
	`effort` integer NOT NULL,
	`source` text NOT NULL,
	`clubClassId` text,
	`heartRateAvg` integer,
	`heartRateMax` integer,
	`healthWorkoutId` text,
	`notes` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessionsByClubClass` ON `sessions` (`clubClassId`,`profileId`);--> statement-breakpoint
CREATE INDEX `sessionsByDate` ON `sessions` (`profileId`,`date`,`startMinute`,`id`,`durationMin`);--> statement-breakpoint
CREATE TABLE `techniqueTags` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`sessionId` text NOT NULL,
	`techniqueKey` text NOT NULL,
	`role` text NOT NULL,
	`occurrenceCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `techniqueTagsBySession` ON `techniqueTags` (`sessionId`,`role`,`techniqueKey`,`occurrenceCount`);--> statement-breakpoint
CREATE INDEX `techniqueTagsByTechnique` ON `techniqueTags` (`techniqueKey`,`role`,`sessionId`);--> statement-breakpoint
CREATE TABLE `tournaments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `videoLinks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`techniqueKey` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`mediaKey` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `videoLinksByTechnique` ON `videoLinks` (`profileId`,`techniqueKey`);--> statement-breakpoint
CREATE TABLE `weeklyGoalChanges` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`updatedBy` text NOT NULL,
	`profileId` text NOT NULL,
	`effectiveDate` text NOT NULL,
	`weeklyGoal` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unreadableRecords` (
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`recordType`, `recordId`)
);
