CREATE TABLE `writtenWorkouts` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`fingerprint` text,
	`startsAt` integer NOT NULL,
	`endsAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mediaStates` (
	`key` text PRIMARY KEY NOT NULL,
	`uploadedUid` text,
	`unusedSince` integer
);
