title: Joshua
canonOrder: 6
version: 2
source: npm
summary: Israel crosses the Jordan and finds a home.
cover: '6:15'
