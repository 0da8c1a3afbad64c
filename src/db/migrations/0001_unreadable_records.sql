CREATE TABLE `unreadableRecords` (
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`recordType`, `recordId`)
);
