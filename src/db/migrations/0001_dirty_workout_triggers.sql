CREATE TRIGGER `markWorkoutDirtyOnSessionSave` AFTER INSERT ON `sessions`
BEGIN
	UPDATE `writtenWorkouts` SET `isDirty` = true WHERE `sessionId` = new.`id`;
END;
--> statement-breakpoint
CREATE TRIGGER `markWorkoutDirtyOnSessionDelete` AFTER INSERT ON `tombstones`
WHEN new.`recordType` = 'sessions'
BEGIN
	UPDATE `writtenWorkouts` SET `isDirty` = true WHERE `sessionId` = new.`recordId`;
END;
