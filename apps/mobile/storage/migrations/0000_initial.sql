CREATE TABLE `activeAccount` (
	`userId` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`signInId` text NOT NULL,
	`cursor` integer NOT NULL,
	`syncedAt` integer
);
--> statement-breakpoint
CREATE TABLE `parkedRecords` (
	`position` integer PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`bikeId` text NOT NULL,
	`records` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uncheckedBikes` (
	`bikeId` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`bikeId`) REFERENCES `bikes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `bikes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`name` text NOT NULL,
	`brand` text NOT NULL,
	`model` text NOT NULL,
	`purchaseDate` text NOT NULL,
	`addedOn` text NOT NULL,
	`startKm` real NOT NULL,
	`units` text NOT NULL,
	`batteryWh` integer,
	`rangePerChargeKm` integer NOT NULL,
	`baseline` text NOT NULL,
	`servicedOn` text,
	`servicedKm` real,
	`isMakerBike` integer NOT NULL,
	`serial` text,
	`modelId` text,
	`saleDate` text,
	`warrantyEnd` text,
	`makerModel` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deletions` (
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `deletionsById` ON `deletions` (`id`,`type`,`ownerId`);--> statement-breakpoint
CREATE INDEX `unsentDeletions` ON `deletions` (`ownerId`) WHERE pending = 1;--> statement-breakpoint
CREATE TABLE `impactSettings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`carShare` real NOT NULL,
	`fuelLPer100` real NOT NULL,
	`fuelPrice` real NOT NULL,
	`currency` text NOT NULL,
	`carCo2KgPerL` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`bikeId` text NOT NULL,
	`readingKm` real NOT NULL,
	`date` text NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`bikeId`) REFERENCES `bikes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readingsByDate` ON `readings` (`bikeId`,`date`,`readingKm`);--> statement-breakpoint
CREATE INDEX `readingsByKm` ON `readings` (`bikeId`,`readingKm`,`date`);--> statement-breakpoint
CREATE INDEX `unsentReadings` ON `readings` (`ownerId`) WHERE pending = 1;--> statement-breakpoint
CREATE INDEX `readingsByMonth` ON `readings` (`bikeId`,substr(date,1,7),`readingKm`,`date`);--> statement-breakpoint
CREATE TABLE `serviceItems` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`bikeId` text NOT NULL,
	`kind` text NOT NULL,
	`intervalKm` integer,
	`intervalDays` integer,
	FOREIGN KEY (`bikeId`) REFERENCES `bikes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `serviceItemsByBike` ON `serviceItems` (`bikeId`);--> statement-breakpoint
CREATE TABLE `serviceRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text,
	`pending` integer NOT NULL,
	`bikeId` text NOT NULL,
	`serviceItemId` text NOT NULL,
	`doneDate` text NOT NULL,
	`doneKm` real NOT NULL,
	`notes` text NOT NULL,
	`cost` real,
	FOREIGN KEY (`bikeId`) REFERENCES `bikes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `serviceRecordsByItem` ON `serviceRecords` (`serviceItemId`,`doneDate`,`doneKm`);--> statement-breakpoint
CREATE INDEX `serviceRecordsByKm` ON `serviceRecords` (`bikeId`,`doneKm`);--> statement-breakpoint
CREATE INDEX `unsentServiceRecords` ON `serviceRecords` (`ownerId`) WHERE pending = 1;--> statement-breakpoint
CREATE TABLE `reminderLedger` (
	`itemId` text NOT NULL,
	`cycle` text NOT NULL,
	`status` text NOT NULL,
	`fireAt` integer NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`itemId`, `cycle`, `status`)
);
--> statement-breakpoint
CREATE TABLE `serviceRequests` (
	`id` text PRIMARY KEY NOT NULL,
	`bikeId` text NOT NULL,
	`body` text NOT NULL,
	`priorRecords` text NOT NULL,
	`state` text NOT NULL,
	`reason` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`bikeId`) REFERENCES `bikes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cartLines` (
	`productId` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`qty` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lastAttempt` (
	`key` text PRIMARY KEY NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`ownerId` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_token_unique` ON `orders` (`token`);