import { describeScenarios } from "./describeScenarios";

describeScenarios(1);
